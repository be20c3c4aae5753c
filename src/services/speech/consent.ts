// Whether the user of this device has agreed to audio going to its speech service.
import { z } from 'zod';
import { DeviceValue } from '../../storage/deviceValue';
import { repository } from '../device/repository';

export const speechConsent = new DeviceValue(repository, 'speech-consent', z.boolean(), false);
