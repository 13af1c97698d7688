import { press } from '@test/app';
import { buttonSaying, openChart } from '@test/chart';
import { screen } from '@testing-library/react-native';

async function expectButtons(birth, names) {
  await openChart(birth);
  await press('Elements', 'radio');
  for (const name of names) expect(buttonSaying(name)).toBeVisible();
}

test('己巳 丁丑 己亥 己巳: what helps, the counts, what is missing, and the disclaimer', async () => {
  await expectButtons({}, [
    /^Favourable水.*Most needed木/s,
    /^Unfavourable土Earth\sPeers$/,
    /^Earth .*4 characters/,
    /^Missing: Wood, Metal/,
    'Structure: Indirect Wealth',
    /^Favourable: Water.*black.*north/i,
  ]);
  expect(screen.queryByText(/Schools differ/)).toBeNull();
  expect(screen.getByText(/For entertainment and reference only/)).toBeVisible();
});

test('壬申 壬子 甲子 乙亥: both views as leanings, and the climate on its own line', async () => {
  await expectButtons({ birthSolar: '1992-12-14', birthHour: 22 }, [
    /^Leans to火.*木/s,
    /^Leans to木.*水/s,
    /^How sure it isSchools differ/,
    /^Climate.*丁.*庚.*丙/,
    /93\.9.*110\.2/,
  ]);
  expect(screen.queryByText('Favourable')).toBeNull();
});
