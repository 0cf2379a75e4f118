import { backup } from './backup';
import { common } from './common';
import { companies } from './companies';
import { company } from './company';
import { detail } from './detail';
import { event } from './event';
import { exportTexts } from './exports';
import { formats } from './formats';
import { home } from './home';
import { invoice } from './invoice';
import { legal } from './legal';
import { pro } from './pro';
import { procedures } from './procedures';
import { recovery } from './recovery';
import { reformNotes } from './reformNotes';
import { reminders } from './reminders';
import { rules } from './rules';
import { schedule } from './schedule';
import { settings } from './settings';
import { simulator } from './simulator';
import { widget } from './widget';

export const en = {
  backup,
  common,
  companies,
  company,
  detail,
  event,
  exports: exportTexts,
  formats,
  home,
  invoice,
  legal,
  pro,
  procedures,
  recovery,
  reformNotes,
  reminders,
  rules,
  schedule,
  settings,
  simulator,
  widget,
};
