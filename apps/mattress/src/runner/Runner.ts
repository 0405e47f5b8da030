import { setTimeout as sleep } from 'node:timers/promises';

import type { SyncAnswer } from '@smart-mattress/contract';
import { SECOND_MS } from '@smart-mattress/domain';

import type { Controller } from '../controller/Controller';
import type { RecordingStore } from '../storage/recordings';
import { backoffMs } from './backoff';
import { resend, resendIfLost } from './resend';
import type { SimulatedSensor } from './SimulatedSensor';
import type { Transport } from './transport';
import { uploadRecordings, type UploadResult } from './uploadRecordings';

/** The controller ticks, and new recordings are looked for, at least this often. */
const TICK_EVERY_MS = SECOND_MS;

export interface RunnerOptions {
  controller: Controller;
  recordings: RecordingStore;
  transport: Transport;
  sensor?: SimulatedSensor;
  onUpload?: (result: UploadResult) => void;
  /** After each sync: what went wrong, or null. */
  onContact?: (trouble: Error | null) => void;
}

/** Drives a controller with real timers and a long poll. It starts offline. */
export class Runner {
  private readonly options: RunnerOptions;
  /** Aborted to go offline. */
  private connection: AbortController | null = null;
  /** Aborted to drop the open call, or to cut a pause short. */
  private turn = new AbortController();
  private isCallOpen = false;
  private timer: NodeJS.Timeout | undefined;
  private uploads: Promise<void> = Promise.resolve();
  private uploadsRestAt = 0;
  private lastUploadAt = -Infinity;
  private serverTime = 0;
  private settling: { resolve: () => void; reject: (error: Error) => void }[] = [];

  constructor(options: RunnerOptions) {
    this.options = options;
    // The wait lets a first answer set the clock before anything starts by it.
    this.wakeIn(TICK_EVERY_MS);
  }

  get isOnline(): boolean {
    return this.connection !== null;
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.connection?.abort();
    this.turn.abort();
    this.connection = isOnline ? new AbortController() : null;
    if (this.connection) void this.keepInTouch(this.connection.signal);
    else for (const { resolve } of this.settling.splice(0)) resolve();
  }

  /** Resolves once the server and the controller have nothing left to tell each other. */
  async settle(): Promise<void> {
    this.wake();
    if (!this.connection) return;
    await this.upload(this.connection.signal);
    if (!this.connection) return;
    await new Promise<void>((resolve, reject) => {
      this.settling.push({ resolve, reject });
      this.turn.abort();
    });
  }

  async stop(): Promise<void> {
    this.setOnline(false);
    clearTimeout(this.timer);
    await this.uploads;
  }

  /** Reads the sensor and ticks now. */
  wake(): void {
    const { controller, sensor } = this.options;
    const reading = sensor?.takeReading();
    if (reading) controller.sense(reading);
    else controller.tick();
    if (this.isCallOpen && controller.hasNews()) this.turn.abort();
    this.wakeIn(Math.min(TICK_EVERY_MS, controller.nextDueAt() - controller.now()));
  }

  private wakeIn(delay: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      this.wake();
      if (this.connection) this.offerRecordings(this.connection.signal);
    }, delay);
  }

  /** One batch at a time. */
  private upload(signal: AbortSignal): Promise<void> {
    const { recordings, transport, onUpload } = this.options;
    const batch = this.uploads.then(() =>
      uploadRecordings(recordings, transport, this.serverTime, signal, (result) => {
        if (result.refusal === null) this.lastUploadAt = performance.now();
        onUpload?.(result);
      }),
    );
    this.uploads = batch.catch(() => {});
    return batch;
  }

  private offerRecordings(signal: AbortSignal): void {
    const { recordings } = this.options;
    if (performance.now() < this.uploadsRestAt) return;
    this.uploadsRestAt = Infinity;
    void this.upload(signal).catch(() => {});
    void this.uploads.then(() => {
      const isStuck = recordings.list('unsent').length > 0 && !signal.aborted;
      this.uploadsRestAt = isStuck ? performance.now() + backoffMs(Infinity, Math.random()) : 0;
    });
  }

  private resendWhatIsDue({ pairingCode, uploadCount }: SyncAnswer, askedAt: number): void {
    const { controller, recordings } = this.options;
    try {
      // If the same member has linked it again, the nights in between are theirs after all.
      if (pairingCode === null && controller.memory.pairingCode !== null) {
        this.uploadsRestAt = 0;
        resend(recordings, 'ownerless');
      }
      // The count may have been read before an upload that ended during the call.
      if (uploadCount !== undefined && this.lastUploadAt < askedAt)
        resendIfLost(recordings, uploadCount);
    } catch {
      // A failing disk must not keep the answer's plan and commands from being followed.
    }
  }

  private async keepInTouch(connection: AbortSignal): Promise<void> {
    const { controller, transport, onContact } = this.options;
    let failures = 0;
    while (!connection.aborted) {
      this.turn = new AbortController();
      const { signal } = this.turn;
      const isSettling = this.settling.length > 0;
      const call = controller.beginSync();
      const waitSeconds = isSettling || failures > 0 ? 0 : call.waitSeconds;
      const startedAt = performance.now();
      this.isCallOpen = true;
      const answer = await transport
        .sync(call.request, waitSeconds, signal)
        .catch((error: Error) => error);
      if (signal.aborted) continue;
      this.isCallOpen = false;

      let pauseMs = 0;
      if (answer instanceof Error) {
        onContact?.(answer);
        for (const { reject } of this.settling.splice(0)) reject(answer);
        pauseMs = backoffMs(++failures, Math.random());
      } else {
        if (failures > 0 || answer.plan) this.uploadsRestAt = 0;
        this.resendWhatIsDue(answer, startedAt);
        failures = 0;
        this.serverTime = Date.parse(answer.serverTime);
        onContact?.(null);
        controller.finishSync(call, answer);
        this.wake();
        if (controller.hasNews()) continue;
        for (const { resolve } of this.settling.splice(0)) resolve();
        // A server that is shutting down holds no call, and must not be asked in a tight loop.
        const wasCutShort = waitSeconds > 0 && performance.now() - startedAt < SECOND_MS;
        if (wasCutShort) pauseMs = backoffMs(0, Math.random());
      }
      await sleep(pauseMs, undefined, { signal }).catch(() => {});
    }
  }
}
