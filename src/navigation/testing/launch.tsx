// Starts the whole app under Jest, on a given ledger.
import { render, screen } from '@testing-library/react-native';
import App from '../../../App';
import { closeAllOverlays } from '../../components/overlay/stack';
import { hideToast } from '../../components/overlay/Toast';
import type { Tables } from '../../ledger/records';
import { unhurried } from '../../ledger/testing/samples';
import { store } from '../../services/store';

export async function launch(tables: Tables, firstTestId = 'add-operation') {
  closeAllOverlays();
  hideToast();
  await store.replace(tables, unhurried);
  await render(<App />);
  await screen.findByTestId(firstTestId, {}, { timeout: 30_000 });
}
