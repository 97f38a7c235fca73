import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const LISTENING_ADDRESS = /Server listening at (http:\/\/127\.0\.0\.1:\d+)/;
const STARTED_MESSAGE = '"msg":"Started"';

/** Runs a Node script, collects its output, and starts it again whenever it exits. */
export class SupervisedProcess {
  readonly logLines: string[] = [];
  /** How often the process had started and then exited without being told to. */
  crashCount = 0;
  isReady = false;
  /** The address of an API process. It changes with each restart. */
  baseUrl = '';
  private child: ChildProcess;
  private isStopped = false;

  constructor(
    readonly name: string,
    private readonly scriptPath: string,
    private readonly environment: NodeJS.ProcessEnv,
  ) {
    this.child = this.start();
  }

  get pid(): number {
    return Number(this.child.pid);
  }

  kill(): void {
    this.isReady = false;
    this.child.kill('SIGKILL');
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    const exited = once(this.child, 'exit');
    this.kill();
    await exited;
  }

  private start(): ChildProcess {
    const child = spawn(process.execPath, [this.scriptPath], { env: this.environment });
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => this.recordLine(line));
    }
    child.on('exit', () => {
      this.crashCount += this.isReady ? 1 : 0;
      this.isReady = false;
      if (!this.isStopped) {
        this.child = this.start();
      }
    });
    return child;
  }

  private recordLine(line: string): void {
    this.logLines.push(line);
    this.baseUrl = LISTENING_ADDRESS.exec(line)?.[1] ?? this.baseUrl;
    this.isReady ||= line.includes(STARTED_MESSAGE);
  }
}
