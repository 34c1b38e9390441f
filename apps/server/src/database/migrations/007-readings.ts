export default /* sql */ `
alter table source_slices
  add column partial boolean not null default false,
  add column warnings jsonb not null default '[]';
`;
