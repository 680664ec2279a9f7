import type { Random } from './random';
import type { SimulatedPhone } from './simulatedPhone';

/** The values of a survey's last successful Submit. */
export interface ExpectedSurvey {
  ownerId: string;
  itemCount: number;
  photoIds: string[];
}

/** The users' actions, independent of queues, retries and faults. */
export interface Model {
  submittedSurveys: Map<string, ExpectedSurvey>;
  /** The phone on which each survey was deleted, by survey id. */
  deletions: Map<string, SimulatedPhone>;
}

export interface SimulationServer {
  url: string;
  /** Absent for a server that runs in this process. */
  restartServer?: () => Promise<void>;
}

export interface Simulation {
  server: SimulationServer;
  emails: [string, string];
  phones: [SimulatedPhone, SimulatedPhone];
  model: Model;
  random: Random;
  /** The name of each injected fault that is not a request fault. */
  otherFaults: string[];
}

export type Command = (phone: SimulatedPhone, simulation: Simulation) => Promise<void> | void;
