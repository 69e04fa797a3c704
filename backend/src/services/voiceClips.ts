import { CLIP_HISTORY_SIZE, type Page, type SendClipRequest, type VoiceClip } from '@amberlane/contracts';
import { desc, eq } from 'drizzle-orm';
import { type Database, memoize, runTransaction } from '../config/database';
import type { Dependencies } from '../dependencies';
import { type VoiceClipRow, voiceClips } from '../models';
import { requireChannelAccess } from './channel';
import { getOwnMedia } from './media';
import { toSinglePage } from './pagination';
import { createIdConflictError, ServiceError } from './serviceError';
import type { Account } from './tokens';

function toVoiceClip(row: VoiceClipRow): VoiceClip {
  return { ...row, sentAt: row.sentAt.toISOString() };
}

export async function findVoiceClip(
  { database }: Dependencies,
  clipId: string,
): Promise<VoiceClip | undefined> {
  const [row] = await database.select().from(voiceClips).where(eq(voiceClips.id, clipId));
  return row && toVoiceClip(row);
}

const getHistoryStatement = memoize((database: Database) =>
  database
    .select()
    .from(voiceClips)
    .orderBy(desc(voiceClips.sentAt), desc(voiceClips.id))
    .limit(CLIP_HISTORY_SIZE)
    .prepare('list_voice_clips'),
);

/** Returns the latest CLIP_HISTORY_SIZE clips, newest first. */
export async function listVoiceClips(dependencies: Dependencies, account: Account): Promise<Page<VoiceClip>> {
  await requireChannelAccess(dependencies, account);
  const rows = await getHistoryStatement(dependencies.database).execute();
  return toSinglePage(rows.map(toVoiceClip));
}

/** Resolves to undefined when a concurrent request has stored the same `id`. */
async function insertVoiceClip(
  dependencies: Dependencies,
  account: Account,
  { id, audioUrl }: SendClipRequest,
): Promise<VoiceClip | undefined> {
  await requireChannelAccess(dependencies, account);
  return runTransaction(dependencies.database, async (transaction) => {
    const { durationMs } = await getOwnMedia(transaction, {
      url: audioUrl,
      ownerId: account.id,
      kind: 'voice_clip',
      field: 'audioUrl',
    });
    if (durationMs === null) throw new ServiceError('invalid_audio', { field: 'audioUrl' });
    const sender = { senderId: account.id, senderName: account.fullName, senderRole: account.role };
    const [row] = await transaction
      .insert(voiceClips)
      .values({ id, ...sender, audioUrl, durationMs })
      .onConflictDoNothing()
      .returning();
    return row && toVoiceClip(row);
  });
}

/** Stores the clip with its measured duration. A trigger then publishes it to the listeners. */
export async function sendVoiceClip(
  dependencies: Dependencies,
  account: Account,
  request: SendClipRequest,
): Promise<VoiceClip> {
  const clip =
    (await findVoiceClip(dependencies, request.id)) ??
    (await insertVoiceClip(dependencies, account, request)) ??
    (await findVoiceClip(dependencies, request.id));
  if (clip?.senderId !== account.id) throw createIdConflictError('id');
  return clip;
}
