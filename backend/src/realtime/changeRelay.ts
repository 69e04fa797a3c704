import { isDeepStrictEqual } from 'node:util';
import type { ChannelMember } from '@amberlane/contracts';
import type { Dependencies } from '../dependencies';
import { listOnDutyDriverIds } from '../services/dutySessions';
import { findAccountByToken } from '../services/tokens';
import { findVoiceClip } from '../services/voiceClips';
import type { DatabaseChange } from './databaseChanges';
import { listChannelMembers } from './presence';
import { type AccountSocket, DISPATCHER_ROOM, type SocketServer } from './socketTypes';

/** Turns database changes into events for this process's sockets. Calls must not overlap. */
export class ChangeRelay {
  private members: ChannelMember[] = [];
  private isPresenceQueued = false;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly io: SocketServer,
    private readonly enqueueTask: (task: () => Promise<void>) => void,
  ) {}

  async initializeSocket(socket: AccountSocket): Promise<void> {
    // A revocation during the handshake was relayed before the socket had joined its room.
    await this.disconnectRevokedSockets(socket.data.account.id);
    await this.emitPresence(socket);
  }

  async relayChange(change: DatabaseChange): Promise<void> {
    switch (change.entity) {
      case 'account':
        await this.disconnectRevokedSockets(change.id);
        this.enqueuePresence();
        break;
      case 'session':
        if (change.hasEnded)
          this.io.to([change.driverId, DISPATCHER_ROOM]).emit('duty:ended', { sessionId: change.id });
        this.enqueuePresence();
        break;
      case 'trip':
        this.io
          .to([change.driverId, DISPATCHER_ROOM])
          .emit('trip:changed', { tripId: change.id, kind: change.kind });
        break;
      case 'expense':
        this.io.to([change.driverId, DISPATCHER_ROOM]).emit('expense:changed', { expenseId: change.id });
        break;
      case 'voice_clip':
        await this.emitVoiceClip(change.id);
        break;
      case 'office_presence':
        this.enqueuePresence();
        break;
    }
  }

  private async disconnectRevokedSockets(accountId: string): Promise<void> {
    for (const socket of await this.io.in(accountId).fetchSockets()) {
      const account = await findAccountByToken(this.dependencies, socket.data.token);
      if (!account) socket.disconnect(true);
    }
  }

  /** Reads the member list once for a burst of changes, such as at the start of a shift. */
  private enqueuePresence(): void {
    if (this.isPresenceQueued) return;
    this.isPresenceQueued = true;
    this.enqueueTask(() => {
      this.isPresenceQueued = false;
      return this.emitPresence();
    });
  }

  /** Emits to every socket if the list has changed, and otherwise only to `newSocket`. */
  private async emitPresence(newSocket?: AccountSocket): Promise<void> {
    const members = await listChannelMembers(this.dependencies);
    const recipient = isDeepStrictEqual(members, this.members) ? newSocket : this.io;
    this.members = members;
    recipient?.emit('presence', { members });
  }

  /** Reads the recipients for each clip, because a socket outlives the duty in which it was opened. */
  private async emitVoiceClip(clipId: string): Promise<void> {
    const [clip, driverIds] = await Promise.all([
      findVoiceClip(this.dependencies, clipId),
      listOnDutyDriverIds(this.dependencies),
    ]);
    if (clip) this.io.to([...driverIds, DISPATCHER_ROOM]).emit('clip:new', clip);
  }
}
