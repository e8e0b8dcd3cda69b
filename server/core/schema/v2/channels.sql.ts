// A channel's health and limits. An error from before came from a failed send.
export const channelHealthSchema = `
alter table channels
  add column warning text,
  add column daily_limit int,
  add column messages_per_second int,
  add column health jsonb not null default '{}';
update channels set health = jsonb_build_object('send', jsonb_build_object('at', 0, 'problems',
  jsonb_build_array(jsonb_build_object('code', 'credential', 'message', error, 'stops', 'everything'))))
  where status = 'error';
`;
