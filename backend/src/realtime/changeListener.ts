import { Client } from 'pg';
import { CONNECTION_TIMEOUT_MS } from '../config/database';
import type { Dependencies } from '../dependencies';
import { type DatabaseChange, parseDatabaseChange } from './databaseChanges';

const HEARTBEAT_INTERVAL_MS = 10_000;
const RECONNECT_DELAY_MS = 500;

interface ChangeHandlers {
  onChange(change: DatabaseChange): void;
  /** PostgreSQL does not replay the notifications that were sent while the connection was down. */
  onReconnect(): void;
}

/** Keeps one LISTEN connection open, and replaces it when it fails or stops answering. */
export class ChangeListener {
  /** Undefined while disconnected. */
  client: Client | undefined;
  private timer: NodeJS.Timeout | undefined;
  private reconnection = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly dependencies: Pick<Dependencies, 'config' | 'logger'>,
    private readonly handlers: ChangeHandlers,
  ) {}

  async connect(): Promise<void> {
    const client = new Client({
      connectionString: this.dependencies.config.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: CONNECTION_TIMEOUT_MS,
    });
    client.on('error', (error) => this.replaceClient(client, error));
    client.on('notification', ({ payload = '' }) => this.dispatchPayload(payload));
    try {
      await client.connect();
      await client.query('listen amberlane_changes');
    } catch (error) {
      await client.end();
      throw error;
    }
    if (this.isClosed) return client.end();

    this.client = client;
    // A connection that only listens would never notice that its peer has gone.
    this.timer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => this.replaceClient(client, error));
    }, HEARTBEAT_INTERVAL_MS);
  }

  /** Resolves at once while connected, and otherwise after the next onReconnect call. */
  waitUntilConnected(): Promise<void> {
    return this.reconnection;
  }

  async close(): Promise<void> {
    this.isClosed = true;
    await this.disconnect();
  }

  private async disconnect(): Promise<void> {
    const { client } = this;
    this.client = undefined;
    clearTimeout(this.timer);
    await client?.end();
  }

  private dispatchPayload(payload: string): void {
    try {
      this.handlers.onChange(parseDatabaseChange(payload));
    } catch (error) {
      this.dependencies.logger.warn({ error }, 'Ignored a malformed NOTIFY payload');
    }
  }

  private replaceClient(failedClient: Client, error: unknown): void {
    if (failedClient !== this.client) return;
    this.dependencies.logger.warn({ error }, 'LISTEN connection lost');
    void this.disconnect();
    this.reconnection = this.reconnect();
  }

  private async reconnect(): Promise<void> {
    while (!this.client) {
      if (this.isClosed) return;
      await new Promise((resolve) => {
        this.timer = setTimeout(resolve, RECONNECT_DELAY_MS);
      });
      await this.connect().catch((error: unknown) =>
        this.dependencies.logger.debug({ error }, 'LISTEN retry failed'),
      );
    }
    this.handlers.onReconnect();
  }
}
