import { screen } from '@testing-library/react-native';
import { renderWithRuntime } from '../../test/renderWithRuntime';
import { fontFamilies } from '../theme/typography';
import { AppText } from './AppText';

test.each([
  ['Biology', fontFamilies.serif],
  ['Delete “한국사”?', fontFamilies.bold],
])('sets the English heading %s in %s', async (text, expectedFontFamily) => {
  await renderWithRuntime(<AppText variant="heading">{text}</AppText>);
  expect(screen.getByText(text)).toHaveStyle({ fontFamily: expectedFontFamily });
});
