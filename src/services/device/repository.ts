// The phone's repository: AsyncStorage.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueRepository } from '../../storage/keyValueRepository';
import type { Repository } from '../../storage/repository';

export const repository: Repository = keyValueRepository(AsyncStorage);
