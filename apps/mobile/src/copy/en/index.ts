import { auth } from './auth';
import { checkIn } from './checkIn';
import { coach } from './coach';
import { common } from './common';
import { control } from './control';
import { errors } from './errors';
import { history } from './history';
import { home } from './home';
import { link } from './link';
import { notifications } from './notifications';
import { report } from './report';
import { savings } from './savings';
import { schedules } from './schedules';
import { settings } from './settings';
import { shell } from './shell';

export const en = {
  auth,
  checkIn,
  coach,
  common,
  control,
  errors,
  history,
  home,
  link,
  notifications,
  report,
  savings,
  schedules,
  settings,
  shell,
};
