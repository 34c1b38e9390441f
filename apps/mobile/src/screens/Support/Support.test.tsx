import { Refusal } from '@monitor-fiscal/domain';
import { createSupportMessage } from '@monitor-fiscal/domain/tracking';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp, standIn } from '../../../testing';

async function send(body) {
  await fireEvent.changeText(await screen.findByLabelText('Mensagem'), body);
  await fireEvent.press(screen.getByRole('button', { name: 'Enviar' }));
}

test('a message stays queued until the connection is back', async () => {
  await renderApp({ path: 'support?subject=Renovar' });
  await screen.findByDisplayValue('Renovar');
  standIn.goOffline();
  await send('Quero uma proposta');
  await screen.findByText('Na fila');

  standIn.recover();
  await act(async () => onlineManager.setOnline(true));
  await screen.findByText('Enviada');
  expect(standIn.callsTo(createSupportMessage)).toMatchObject([
    { body: { subject: 'Renovar', body: 'Quero uma proposta' } },
  ]);
});

test('a refused message keeps its text until the user discards it', async () => {
  standIn.serve(createSupportMessage, () => {
    throw new Refusal('limit_reached', 'Too many');
  });
  await renderApp({ path: 'support?subject=Ajuda' });
  await send('Texto longo');
  await screen.findByText('A mensagem não foi enviada');
  expect(screen.getByText('Texto longo')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'Descartar' }));
  await screen.findByText('Descartar o que você digitou?');
  await fireEvent.press(screen.getAllByRole('button', { name: 'Descartar' }).at(-1));
  await waitFor(() =>
    expect(screen.queryByText('Texto longo', { includeHiddenElements: true })).toBeNull(),
  );
});
