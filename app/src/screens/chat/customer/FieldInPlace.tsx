// One custom field of the customer. A choice is saved at once, and text when its field or its chat is left.
import { api, type Contact, type CustomField, customValueOf, writeCustomValue } from '@team-inbox/contract';
import { type ReactNode, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { t } from '../../../locales';
import { call } from '../../../services/call';
import { toast } from '../../../services/toast';
import { errorText } from '../../../utils/errorText';
import { CustomValueField, valueProblem } from '../../contacts/CustomValueField';

export function FieldInPlace({ contact, field }: { contact: Contact; field: CustomField }): ReactNode {
  const stored = writeCustomValue(customValueOf(contact, field) ?? '');
  const [unsaved, setUnsaved] = useState<string>();
  const [problem, setProblem] = useState<string>();
  const isTyped = field.type === 'text' || field.type === 'number';

  /** Resolves to what went wrong, if anything did. */
  async function save(value: string): Promise<string | undefined> {
    const input = { params: { id: contact.id }, body: { custom: { [field.key]: value } } };
    const failure =
      valueProblem(field, value) ?? (await call(api.updateContact, input).then(() => undefined, errorText));
    setProblem(failure);
    if (!failure) setUnsaved((latest) => (latest === value ? undefined : latest));
    return failure;
  }

  const saveOnLeaving = useLatestCallback(async () => {
    const detail = unsaved !== undefined && (await save(unsaved));
    if (detail)
      toast.error(t('triage.customer.notSaved', { field: field.label, value: unsaved }), { detail });
  });
  useEffect(() => () => void saveOnLeaving(), [saveOnLeaving]);

  return (
    <CustomValueField
      field={field}
      value={unsaved ?? stored}
      error={problem}
      onChange={(value) => {
        setUnsaved(value);
        if (!isTyped) void save(value);
      }}
      onBlur={() => unsaved !== undefined && save(unsaved)}
    />
  );
}
