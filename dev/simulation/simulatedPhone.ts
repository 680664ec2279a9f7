import type { SurveyRecord } from '../../app/src/models/survey/surveyRecord';
import type { Services } from '../../app/src/services/createServices';
import { requireScope, type OwnerScope } from '../../app/src/services/ownerScope';
import type { SignIn } from '../../app/src/types/api';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { FakeClock } from '../fakes/fakeClock';
import { startFaultServer, type FaultServer } from '../stand-in-server/faultServer';
import type { ReceivedRequest } from '../stand-in-server/http';
import { createAppProcess, type AppProcess } from './appProcess';
import { waitUntil } from './waitUntil';

/** Answers 502 while the API is down, as a reverse proxy does. */
async function forwardRequest(apiUrl: string, request: ReceivedRequest): Promise<Response> {
  const { url, method, headers, body } = request;
  try {
    const response = await fetch(apiUrl + url.pathname + url.search, {
      method,
      headers,
      body: body.length > 0 ? body : undefined,
    });
    return new Response(response.status === 204 ? null : await response.arrayBuffer(), response);
  } catch {
    return new Response('Bad gateway', { status: 502 });
  }
}

/** The real services on fake adapters, with a clock and a fault-injecting proxy of their own. */
export class SimulatedPhone {
  readonly adapters = createFakeAdapters();
  readonly clock = new FakeClock();
  private appProcess: AppProcess;

  private constructor(
    readonly proxy: FaultServer,
    /** The requests that the API is handling now. */
    readonly forwardedRequests: ReadonlySet<ReceivedRequest>,
  ) {
    this.appProcess = createAppProcess(this.adapters, proxy.url, this.clock);
  }

  static async startPhone(apiUrl: string, signIn: SignIn): Promise<SimulatedPhone> {
    const forwardedRequests = new Set<ReceivedRequest>();
    const proxy = await startFaultServer((request) => {
      forwardedRequests.add(request);
      return forwardRequest(apiUrl, request).finally(() => forwardedRequests.delete(request));
    });
    const phone = new SimulatedPhone(proxy, forwardedRequests);
    await phone.services.startServices();
    await phone.services.session.acceptSignIn(signIn);
    return phone;
  }

  get services(): Services {
    return this.appProcess.services;
  }

  get scope(): OwnerScope {
    return requireScope(this.services.scopeStore);
  }

  get records(): readonly SurveyRecord[] {
    return this.scope.surveyStore.store.getState().records;
  }

  get isSyncing(): boolean {
    return this.scope.syncStore.getState().isSyncing;
  }

  /** Whether nothing more happens until time passes or a request is released. */
  get isIdleOrBlocked(): boolean {
    return !this.isSyncing || this.proxy.countHeldRequests() > 0;
  }

  waitUntilLoaded(): Promise<void> {
    const { scopeStore } = this.services;
    return waitUntil(
      () => scopeStore.getState().scope?.surveyStore.store.getState().isFullyLoaded === true,
    );
  }

  async restartApp(): Promise<void> {
    await this.appProcess.killProcess();
    this.appProcess = createAppProcess(this.adapters, this.proxy.url, this.clock);
    void this.services.startServices();
  }

  async stopPhone(): Promise<void> {
    await this.appProcess.killProcess();
    await this.proxy.stopServer();
  }
}
