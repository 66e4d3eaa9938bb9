/**
 * Counts a wrong invite code against the caller's account and address. Past
 * either limit a right code is refused too, or the refusal would tell them apart.
 * Each wrong code counts once, so a class that opens one dead link stays free.
 */
export async function weighGuess({ limits, user, address }, { code, isRight }) {
  const guessers = [
    ...(user ? [[limits.wrongCodesPerAccount, user.id]] : []),
    [limits.wrongCodesPerAddress, address],
  ];
  for (const [limit, guesser] of guessers)
    await limit.requireSome(guesser, "too_many_codes");
  if (isRight) return;
  for (const [limit, guesser] of guessers) {
    if (await limits.countsPerWrongCode.tryToSpend(`${guesser} ${code}`))
      await limit.spend(guesser, "too_many_codes");
  }
}
