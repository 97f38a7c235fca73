import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RouteRequest, RouteResponse } from '../api/api-client';
import { ApiError } from '../api/api-error';
import type { Topic } from '../database/topics';
import type { NetworkState } from '../services/network-monitor';
import { BackgroundTask } from './background-task';
import { deleteExpiredNotes } from './delete-expired-notes';
import { callOnlineAction, type OnlineActionName } from './online-actions';
import { getPendingWork, PollSchedule } from './poll-schedule';
import { pullChanges } from './pull-changes';
import { pushChanges } from './push-changes';
import type { SyncContext } from './sync-context';
import { UploadQueue } from './upload-queue';

interface SyncState extends NetworkState {
  isStarted: boolean;
  isWifiOnlyUpload: boolean;
  /** The last request failed although the phone is online. */
  isUnreachable: boolean;
}

export type UploadWaitReason = 'offline' | 'wifi' | null;

export function getUploadWaitReason(state: SyncState): UploadWaitReason {
  if (!state.isOnline) {
    return 'offline';
  }
  return state.isWifiOnlyUpload && !state.isWifi ? 'wifi' : null;
}

/** Decides when the outbox, the upload queue and the pull run. They run independently. */
export class SyncEngine {
  readonly store: StoreApi<SyncState> = createStore<SyncState>(() => ({
    isStarted: false,
    isOnline: false,
    isWifi: false,
    isWifiOnlyUpload: false,
    isUnreachable: false,
  }));

  private readonly context: SyncContext;
  private readonly reportError: (error: unknown) => void;
  private readonly pollSchedule = new PollSchedule();
  private readonly tasks: Record<'deletion' | 'push' | 'upload' | 'pull', BackgroundTask>;

  constructor(context: SyncContext, reportError: (error: unknown) => void) {
    this.context = context;
    this.reportError = reportError;
    const uploadQueue = new UploadQueue(context, {
      isEnabled: () => this.isConnected() && getUploadWaitReason(this.store.getState()) === null,
      onTranscriptionAnswered: () => {
        this.pollSchedule.expectTitle();
        this.pullResult();
      },
      onPartUploaded: () => this.store.setState({ isUnreachable: false }),
    });
    const isStarted = (): boolean => this.store.getState().isStarted;
    const isConnected = (): boolean => this.isConnected();
    this.tasks = {
      deletion: this.createTask(isStarted, () => deleteExpiredNotes(context)),
      push: this.createTask(isConnected, () => this.push()),
      // It also runs offline, where it only shows the uploads of an earlier process as queued.
      upload: this.createTask(isStarted, () => uploadQueue.run().then(() => null)),
      pull: this.createTask(isConnected, () => this.pull()),
    };
    context.database.subscribe(topics => this.handleTopics(topics));
  }

  start(): void {
    this.store.setState({ isStarted: true });
    this.requestAllTasks();
  }

  /** A request that is in flight still finishes. */
  stop(): void {
    this.store.setState({ isStarted: false });
    Object.values(this.tasks).forEach(task => task.cancelTimer());
  }

  setNetworkState({ isOnline, isWifi }: NetworkState): void {
    const previous = this.store.getState();
    if (isOnline !== previous.isOnline || isWifi !== previous.isWifi) {
      this.store.setState({ isOnline, isWifi, isUnreachable: false });
      this.requestAllTasks();
    }
  }

  setWifiOnlyUpload(isWifiOnlyUpload: boolean): void {
    this.store.setState({ isWifiOnlyUpload });
    this.tasks.upload.request();
  }

  /** Sends the outbox and pulls, without waiting for uploads. Never rejects. */
  async refresh(): Promise<void> {
    this.tasks.upload.request();
    await this.tasks.deletion.request();
    await this.tasks.push.request();
    await this.tasks.pull.request();
  }

  /** Ends every Undo window and sends the outbox, before sync is suspended. Never rejects. */
  async flush(): Promise<void> {
    await deleteExpiredNotes(this.context, Infinity).catch(this.reportError);
    await this.tasks.push.request();
  }

  async runOnlineAction<Name extends OnlineActionName>(
    name: Name,
    request: RouteRequest<Name>,
  ): Promise<RouteResponse<Name>> {
    if (!this.store.getState().isOnline) {
      throw new ApiError('offline');
    }
    // A summary or translation must see the corrections that were made before it was requested.
    await this.tasks.push.request();
    try {
      const { response, isStored } = await callOnlineAction(this.context, name, request);
      const pull = this.pullResult();
      if (!isStored) {
        await pull;
      }
      return response;
    } catch (error) {
      // The call may have taken effect, or failed because this phone's state is out of date.
      this.pullResult();
      throw error;
    }
  }

  private isConnected(): boolean {
    const { isStarted, isOnline } = this.store.getState();
    return isStarted && isOnline;
  }

  private createTask(isEnabled: () => boolean, run: () => Promise<number | null>): BackgroundTask {
    return new BackgroundTask({ isEnabled, run, onError: error => this.handleError(error) });
  }

  private handleError(error: unknown): void {
    if (error instanceof ApiError) {
      this.store.setState({ isUnreachable: error.code !== 'unauthenticated' });
    } else {
      this.reportError(error);
    }
  }

  private handleTopics(topics: ReadonlySet<Topic>): void {
    if (topics.has('deletions')) {
      this.tasks.deletion.request();
    }
    if (topics.has('outbox')) {
      this.tasks.push.request();
    }
    if (topics.has('uploads')) {
      this.tasks.upload.request();
    }
  }

  private requestAllTasks(): void {
    Object.values(this.tasks).forEach(task => task.request());
  }

  private async push(): Promise<null> {
    let hasSentChanges = false;
    try {
      await pushChanges(this.context, () => (hasSentChanges = true));
    } finally {
      if (hasSentChanges) {
        this.tasks.pull.request();
      }
    }
    return null;
  }

  private async pull(): Promise<number | null> {
    const changeCount = await pullChanges(this.context);
    this.store.setState({ isUnreachable: false });
    const pendingWork = await this.context.database.read(getPendingWork);
    return this.pollSchedule.getNextDelayMs(pendingWork, changeCount > 0);
  }

  private pullResult(): Promise<void> {
    this.pollSchedule.restart();
    return this.tasks.pull.request();
  }
}
