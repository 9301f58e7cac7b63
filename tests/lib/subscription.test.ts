import { PROFILE, SUBSCRIPTION } from '@/dev/standIns/api/accountData';
import { getYearlySavingPercent, hasPremium } from '@/lib/subscription';

test.each([
  [{}, '2027-06-18T11:59:00Z', true],
  [{}, '2027-06-18T12:00:00Z', false],
  [{ willRenew: false }, '2027-06-15T11:59:00Z', true],
  [{ willRenew: false }, '2027-06-15T12:00:00Z', false],
  [{ hasPaymentProblem: true }, '2027-06-15T12:00:00Z', false],
])(
  'with %j and a period that ends on 15 June, hasPremium at %s is %s',
  (changes, now, expected) => {
    const subscription = { ...SUBSCRIPTION, ...changes };
    const profile = { ...PROFILE, premiumUntil: subscription.currentPeriodEnd, subscription };

    expect(hasPremium(profile, Date.parse(now))).toBe(expected);
  }
);

test.each([
  [30, 5, 50],
  [29.99, 4.99, 49],
  [70, 5, 0],
])('%d a year against %d a month saves %d percent', (yearlyPrice, monthlyPrice, expected) => {
  const plan = { localizedPrice: '', isTrialAvailable: false };

  const percent = getYearlySavingPercent([
    { ...plan, id: 'yearly', price: yearlyPrice },
    { ...plan, id: 'monthly', price: monthlyPrice },
  ]);

  expect(percent).toBe(expected);
});
