// The theme and the widget's accounts: kept on this device, and carried by backups.
import { DEFAULT_PREFERENCES, PREFERENCES_SHAPE } from '../ledger/backup/shapes';
import { DeviceValue } from '../storage/deviceValue';
import { repository } from './device/repository';

export const preferences = new DeviceValue(repository, 'preferences', PREFERENCES_SHAPE, DEFAULT_PREFERENCES);
