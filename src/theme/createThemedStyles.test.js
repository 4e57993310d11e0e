import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { createThemedStyles } from './createThemedStyles';
import { ThemeProvider } from './ThemeProvider';

test('builds one sheet for each theme, however many renders use it', () => {
  const buildStyles = jest.fn(({ colors }) => ({
    box: { backgroundColor: colors.page },
  }));
  const useStyles = createThemedStyles(buildStyles);
  const Box = () => <View style={useStyles().box} />;
  const createTree = appearance => (
    <ThemeProvider appearance={appearance}>
      <Box />
      <Box />
    </ThemeProvider>
  );

  const { rerender } = render(createTree('light'));
  rerender(createTree('dark'));
  rerender(createTree('light'));

  expect(buildStyles.mock.calls.map(([theme]) => theme.scheme)).toEqual([
    'light',
    'dark',
  ]);
});
