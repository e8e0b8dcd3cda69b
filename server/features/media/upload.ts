// POST /media: a file streams to the store, and is kept only if the provider would take it.

import querystring from 'node:querystring';
import multipart, { type MultipartFile } from '@fastify/multipart';
import { ChannelKind, LIMITS, MediaFile, MediaKind, mediaProblem } from '@team-inbox/contract';
import type { FastifyRequest } from 'fastify';
import type { Membership } from '../../core/callers';
import { iso } from '../../core/clock';
import type { Context } from '../../core/context';
import { sql } from '../../core/database/reader';
import { invalid, Refusal } from '../../core/errors';
import { newId } from '../../core/ids';
import { mediaFiles } from '../../core/schema/tables';
import { checkRoomForFiles } from './allowance';
import { limited, realType } from './content';

const MB = 1024 * 1024;
const LARGEST_REQUEST_BYTES = LIMITS.mediaBytes.document + MB;
const UPLOADS_PER_MINUTE = 300;
const FILENAME_CHARS = 240;
const HOW_TO_UPLOAD = 'Send a multipart form with `kind` (image, video, audio or document), then `file`.';
const ACCEPTED: Record<MediaKind, string> = {
  image: 'An image must be a JPEG or a PNG.',
  video: 'A video must be an MP4 or a 3GP.',
  audio: 'Audio must be MP3, M4A, AAC, AMR or Ogg.',
  document: 'A document must be a PDF, plain text, or a Word, Excel or PowerPoint file.',
};

function tooLarge(kind: MediaKind): Refusal {
  return invalid(
    `This file is too large. The limit for ${kind} files is ${LIMITS.mediaBytes[kind] / MB} MB.`,
    'file',
    'too_large',
  );
}

/** React Native's FormData percent-encodes a name. A browser's does not, so `50% off.pdf` stays as it is. */
function decodedFilename(name: string): string {
  const decoded = querystring.unescape(name);
  return encodeURIComponent(decoded.toWellFormed()) === name ? decoded.replace(/[/\\]/g, '_') : name;
}

/** Keeps the end, where the extension is. Direction marks could disguise it. */
function cleanFilename(name: string | undefined): string {
  const printable = decodedFilename(name ?? '')
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .trim();
  return printable.slice(-FILENAME_CHARS).toWellFormed() || 'file';
}

async function firstFile(request: FastifyRequest): Promise<{ part: MultipartFile; kind: MediaKind }> {
  const part = await request.file().catch(() => undefined);
  if (!part) throw invalid(HOW_TO_UPLOAD, 'file');
  const field = part.fields.kind;
  const kind = MediaKind.safeParse(field && 'value' in field && field.value).data;
  if (!kind) throw invalid(HOW_TO_UPLOAD, 'kind');
  return { part, kind };
}

async function store(
  context: Context,
  member: Membership,
  part: MultipartFile,
  kind: MediaKind,
): Promise<MediaFile> {
  const { writes, db, clock } = context;
  const { files } = context.adapters;
  const { workspace_id } = member;
  const file = { id: newId(), workspace_id, kind, mime_type: '', filename: cleanFilename(part.filename) };
  const content = limited(part.file, LIMITS.mediaBytes[kind], tooLarge(kind));
  // The row comes first, so that the sweep finds the file whatever happens next.
  await writes.run(workspace_id, (write) => {
    const unsent = { conversation_id: null, message_id: null, source: null, size: null };
    write.insert(mediaFiles, { ...file, ...unsent, state: 'copying', created_at: iso(clock.now()) });
  });
  try {
    const size = await files.save(workspace_id, file.id, content).catch((error: NodeJS.ErrnoException) => {
      // A fault of the disk names its system call; any other is the form's.
      throw error instanceof Refusal || error.syscall
        ? error
        : invalid('The upload was cut short. Try again.', 'file');
    });
    if (size === 0) throw invalid('This file is empty.', 'file', 'empty');
    const mime_type = await realType(files, { ...file, mime_type: part.mimetype });
    // One channel that takes it is enough here. Sending checks it against the chat's own.
    const problems = ChannelKind.options.map((channel) => mediaProblem(channel, { kind, mime_type, size }));
    const problem = problems.includes(null) ? null : problems[0];
    if (problem) throw invalid(ACCEPTED[kind], 'file', problem);
    await db.rows(
      sql`update media_files set state = 'ready', mime_type = ${mime_type}, size = ${size} where id = ${file.id}`,
    );
    // Again, now that it counts: uploads that began together all found room.
    await checkRoomForFiles(context, workspace_id);
    return MediaFile.parse({ ...file, mime_type, size, state: 'ready' });
  } catch (error) {
    await files.remove(workspace_id, file.id);
    await db.rows(sql`delete from media_files where id = ${file.id}`);
    throw error;
  }
}

export async function addUpload(context: Context): Promise<void> {
  // In a scope of its own, so that no other route accepts a form.
  await context.http.register(async (http) => {
    await http.register(multipart, {
      limits: { fileSize: LARGEST_REQUEST_BYTES, files: 1, fields: 5, fieldSize: 100 },
    });
    const rateLimit = {
      max: UPLOADS_PER_MINUTE,
      timeWindow: 60_000,
      keyGenerator: (request: FastifyRequest) => request.caller?.member?.id ?? request.ip,
    };
    const schema = { summary: 'Upload a file to send', description: `Access: member. ${HOW_TO_UPLOAD}` };
    http.post('/media', { config: { access: 'member', rateLimit }, schema }, async (request, reply) => {
      const declaredBytes = Number(request.headers['content-length']);
      try {
        const { part, kind } = await firstFile(request);
        if (declaredBytes > LIMITS.mediaBytes[kind] + MB) throw tooLarge(kind);
        const member = request.caller?.member as Membership;
        await checkRoomForFiles(context, member.workspace_id, declaredBytes || 0);
        return await store(context, member, part, kind);
      } finally {
        // A client reads a refusal only once it has sent everything, so the rest is taken, within reason, and dropped.
        request.raw.unpipe().resume();
        if (!(declaredBytes <= 2 * LARGEST_REQUEST_BYTES)) reply.header('connection', 'close');
      }
    });
  });
}
