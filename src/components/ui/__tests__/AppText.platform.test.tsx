import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ThemeProvider } from '@/src/theme';

import { AppText } from '../AppText';

test('Arabic content is aligned to the right in a left-to-right interface', () => {
  render(<AppText lang="ar">مرحبا</AppText>, { wrapper: ThemeProvider });

  const alignmentProperty = Platform.OS === 'android' ? 'direction' : 'writingDirection';
  expect(screen.getByText('مرحبا')).toHaveStyle({ [alignmentProperty]: 'rtl' });
});
