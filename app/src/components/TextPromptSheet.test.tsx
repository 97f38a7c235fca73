import { pressButton } from '@sayline/dev/testing/app/press-control';
import { renderScreen } from '@sayline/dev/testing/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../api/api-error';
import { TextPromptSheet } from './TextPromptSheet';

async function renderPrompt(typedText, onSubmit = jest.fn(async () => {})) {
  const onClose = jest.fn();
  await renderScreen(() => (
    <TextPromptSheet
      isOpen
      title="Rename"
      label="Name"
      maxCount={5}
      onClose={onClose}
      onSubmit={onSubmit}
    />
  ));
  fireEvent.changeText(await screen.findByLabelText('Name'), typedText);
  return { onClose, onSubmit };
}

test('submits the normalized text and closes', async () => {
  const { onClose, onSubmit } = await renderPrompt('  a \n b ');

  await pressButton('Save');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(onSubmit).toHaveBeenCalledWith('a b');
});

test('counts an emoji as one character', async () => {
  await renderPrompt('🎓🎓🎓');

  expect(screen.getByText('3 / 5')).toBeOnTheScreen();
});

test.each([
  ['   ', 'This can’t be empty.'],
  ['abcdef', 'Use at most 5 characters.'],
])('refuses %j with "%s"', async (text, message) => {
  const { onSubmit } = await renderPrompt(text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a failed save shows the reason and keeps the text', async () => {
  await renderPrompt('abc', jest.fn().mockRejectedValue(new ApiError('note_deleted')));

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent('This note has been deleted.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('abc');
});

test('closing with unsaved text asks first', async () => {
  const { onClose } = await renderPrompt('abc');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('abc');
  expect(onClose).not.toHaveBeenCalled();
});
