// A form's answers, which nest, as a flat list and the files uploaded with them.
import { type MessageMeta, mediaKindOf } from '@team-inbox/contract';
import { fieldsOf, idOf, jsonFieldsOf, labelOf, mimeTypeOf, textOf } from '../graph/loose';
import type { RemoteFile } from '../messaging';

type Answers = NonNullable<MessageMeta['form']>;

const MAX_DEPTH = 8;
/** An address comes wrapped in this, which is no part of a question's name. */
const WRAPPER = 'values';

function isNested(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

function answerText(value: unknown): string {
  return typeof value === 'boolean' ? String(value) : textOf(value);
}

function uploadOf(value: unknown): RemoteFile | null {
  const { id, mime_type: given, file_name } = fieldsOf(value);
  const source = idOf(id);
  if (!source || !given) return null;
  const mime_type = mimeTypeOf(given);
  return { source, mime_type, kind: mediaKindOf(mime_type), filename: labelOf(file_name, 255) ?? 'file' };
}

export function formAnswers(json: string): { form: Answers; files: RemoteFile[] } {
  const files: RemoteFile[] = [];
  function answersAt(path: string[], value: unknown): Answers {
    const name = (path.length > 1 && path[0] === WRAPPER ? path.slice(1) : path).join(' · ');
    const upload = uploadOf(value);
    if (upload) files.push(upload);
    if (upload || !isNested(value)) return [{ name, value: upload?.filename ?? answerText(value) }];
    if (Array.isArray(value) && !value.some(isNested))
      return [{ name, value: value.map(answerText).join(', ') }];
    if (path.length === MAX_DEPTH) return [{ name, value: '…' }];
    return Object.entries(value).flatMap(([key, inner], index) =>
      answersAt([...path, Array.isArray(value) ? String(index + 1) : textOf(key)], inner),
    );
  }
  const { flow_token: _, ...answers } = jsonFieldsOf(json);
  return {
    form: Object.entries(answers).flatMap(([name, value]) => answersAt([textOf(name)], value)),
    files,
  };
}
