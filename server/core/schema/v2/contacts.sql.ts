// Second migration: a chat for each of a contact's numbers, and names that follow the profile.

export const contactsSchema = String.raw`
alter table conversations drop constraint conversations_contact_id_channel_id_key;
create index conversations_by_contact on conversations (contact_id, channel_id);
alter table contact_identities add column replaced_by text;

alter table contacts add column named_by text;

-- A name of only blank characters is no name.
update contacts set has_name = false, name = coalesce(phone, 'Customer'), sort_name = coalesce(phone, 'customer')
where name ~ '^[\s\u00ad\u034f\u115f\u1160\u180e\u200b-\u200f\u2060-\u2064\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0]+$';
`;
