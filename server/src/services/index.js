import { AuthService } from './AuthService.js';
import { MaintenanceService } from './MaintenanceService.js';
import { ScheduleService } from './ScheduleService.js';
import { SignInLimiter } from './SignInLimiter.js';
import { WriteService } from './WriteService.js';

/** Creates the services that the routes call. */
export function createServices({ dataSource, clock }) {
  const signInLimiter = new SignInLimiter({ dataSource });
  return {
    authService: new AuthService({ dataSource, clock, signInLimiter }),
    maintenanceService: new MaintenanceService({ dataSource, clock }),
    scheduleService: new ScheduleService({ dataSource }),
    writeService: new WriteService({ dataSource, clock }),
  };
}
