import type { NewBusiness } from '@salon/api/routes/business';
import type { NewService } from '@salon/api/routes/services';
import type { TimeRange } from '@salon/domain/opening-hours';

export interface DemoUser {
  name: string;
  email: string;
  phone: string;
}

/** A service and the clients who come for it. */
export interface DemoService {
  service: NewService;
  /** One client per name. */
  firstNames: string[];
  /** The notes of the first clients. The others have none. */
  notes: string[];
  /** Decides whose visit is due first. The actual interval also depends on how full the days are. */
  visitIntervalDays: number;
}

export interface DemoSalon {
  owner: DemoUser;
  business: NewBusiness;
  services: DemoService[];
  lunchBreak: TimeRange;
}
