import { dispatchers, drivers, dutySessions, voiceClips } from '@amberlane/backend/src/models/index';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { addMinutes, type SeedContext } from './seedContext';
import { createSeedId, isSeedId } from './seedIds';
import { insertMediaRow } from './seedMedia';

const MAX_SILENCE_MIN = 8 * 60;

/** Adds a clip from the office and from each colleague on duty, unless the channel has a recent clip. */
export async function seedVoiceClips({ transaction, now }: SeedContext): Promise<void> {
  const recentClipCount = await transaction.$count(
    voiceClips,
    gt(voiceClips.sentAt, addMinutes(now, -MAX_SILENCE_MIN)),
  );
  if (recentClipCount > 0) return;

  const officeSenders = await transaction
    .select({ senderId: dispatchers.id })
    .from(dispatchers)
    .where(isSeedId(dispatchers.id));
  const driverSenders = await transaction
    .select({ senderId: drivers.id, senderName: drivers.fullName })
    .from(drivers)
    .innerJoin(dutySessions, eq(dutySessions.driverId, drivers.id))
    .where(and(isSeedId(dutySessions.id), isNull(dutySessions.endedAt)));
  const senders = [
    ...officeSenders.map((sender) => ({
      ...sender,
      senderName: 'Office',
      senderRole: 'dispatcher' as const,
    })),
    ...driverSenders,
  ];

  for (const [index, sender] of senders.entries()) {
    const durationMs = 2400 + index * 1200;
    const audio = await insertMediaRow(transaction, {
      kind: 'voice_clip',
      ownerId: sender.senderId,
      durationMs,
    });
    const sentAt = addMinutes(now, -4 - index * 5);
    await transaction
      .insert(voiceClips)
      .values({ ...sender, id: createSeedId(), audioUrl: audio.url, durationMs, sentAt });
  }
}
