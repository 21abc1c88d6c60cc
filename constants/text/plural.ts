/** Makes a language's `count(2, 'card', 'cards')`. English and Spanish both single out only 1. */
export function countingIn(locale: string): (amount: number, one: string, other: string) => string {
  const numbers = new Intl.NumberFormat(locale);
  return (amount, one, other) => `${numbers.format(amount)} ${amount === 1 ? one : other}`;
}
