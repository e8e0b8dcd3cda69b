// Second migration: a stop belongs to the number that sent it.

/** The ids are made as in `sending/consent.ts`. A contact who had stopped stays so under each of their numbers. */
export const consentSchema = String.raw`
create table marketing_choices (
  id text primary key,
  workspace_id uuid not null references workspaces on delete cascade,
  stopped boolean not null,
  at timestamptz not null
);
create index marketing_choices_by_workspace on marketing_choices (workspace_id);

insert into marketing_choices
select encode(sha256(convert_to(contacts.workspace_id || ' ' || address, 'UTF8')), 'hex'), contacts.workspace_id,
  true, coalesce(marketing_changed_at, contacts.created_at)
from contacts left join conversations on contact_id = contacts.id,
  unnest(array[phone_key, customer_user_id,
    regexp_replace(customer_phone, '^(?:(\+55\d\d)9(?=[6-9]\d{7}$)|(\+52)1(?=\d{10}$)|(\+54)9(?=\d{10}$))', '\1\2\3')]) address
where marketing_stopped and address is not null
on conflict do nothing;
alter table contacts drop column marketing_changed_at;
`;
