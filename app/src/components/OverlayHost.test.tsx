import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Button } from './Button';
import { ConfirmDialog } from './ConfirmDialog';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useToast } from './ToastProvider';

function DialogAboveSheet() {
  const [isDialogOpen, setIsDialogOpen] = useState(true);
  return (
    <>
      <Text role="heading">Screen</Text>
      <Sheet isOpen title="Sheet" onClose={jest.fn()} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Dialog"
        message="Are you sure?"
        confirmLabel="Yes"
        onConfirm={jest.fn()}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}

function ToastAndSheet() {
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Save" onPress={() => showToast({ message: 'Saved', durationMs: 600_000 })} />
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title="Sheet" onClose={jest.fn()} />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('screen readers reach only the topmost overlay', async () => {
  await renderScreen(DialogAboveSheet);

  expect(await screen.findByRole('heading')).toHaveTextContent('Dialog');
});

test('opening an overlay hides the toast that would cover it', async () => {
  await renderScreen(ToastAndSheet);
  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Saved');

  await userEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('Android’s back button closes only the topmost overlay', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(DialogAboveSheet);
  await screen.findByRole('heading', { name: 'Dialog' });
  const [, latestBackListener] = addEventListener.mock.lastCall;

  await act(async () => latestBackListener());

  expect(await screen.findByRole('heading')).toHaveTextContent('Sheet');
});
