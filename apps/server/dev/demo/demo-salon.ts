import type { NewBusiness } from '@salon/api/routes/business';
import type { NewService } from '@salon/api/routes/services';
import type { TimeRange, WeekdayHours } from '@salon/domain/opening-hours';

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

interface DemoColleague {
  name: string;
  serviceNames: string[];
  workingHours: WeekdayHours[];
}

interface DemoWaitingClient extends DemoUser {
  serviceNames: string[];
}

export interface DemoSalon {
  owner: DemoUser;
  business: NewBusiness;
  /** At most five, because the salon is on the free plan while they are created. */
  services: DemoService[];
  /** How far the calendar is filled on either side of today. */
  pastDayCount: number;
  futureDayCount: number;
  busyDayVisitCount: number;
  lunchBreak: TimeRange;
  /** The staff members besides the owner, who performs every service during the opening hours. */
  colleagues: DemoColleague[];
  /** They wait for the coming Saturday, which is fully booked if there are any. */
  waitingClients: DemoWaitingClient[];
}
