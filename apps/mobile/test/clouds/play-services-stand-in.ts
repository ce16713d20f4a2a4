/** Stands in for the Kotlin module, and for the Google sign-in service that issues its tokens. */
export function createPlayServicesStandIn() {
  const owners = new Map();
  const cached = new Map();
  let issued = 0;

  // Play services goes on handing out a token that Google has stopped accepting, until it is cleared.
  function tokenFor(email) {
    if (!cached.has(email)) {
      const token = `token-${(issued += 1)}`;
      cached.set(email, token);
      owners.set(token, email);
    }
    return cached.get(email);
  }

  const play = {
    installed: true,
    /** The account that the user picks on the consent screen. Undefined backs out of it. */
    choice: undefined,
    consented: new Set(),
    screensShown: 0,
    /** Set to make every request for a token fail with this. */
    problem: undefined,
    ownerOf: (token) => owners.get(token),
    expireTokens: () => owners.clear(),
    withdrawConsent() {
      play.consented.clear();
      play.expireTokens();
    },

    module: {
      isAvailable: async () => play.installed,

      async token(email) {
        if (play.problem) return { problem: play.problem };
        return { value: cached.get(email) ?? (play.consented.has(email) ? tokenFor(email) : null) };
      },

      async askForToken(email) {
        const silent = await play.module.token(email);
        if (silent.value !== null) return silent;
        play.screensShown += 1;
        if (!play.choice) return { value: null };
        play.consented.add(email ?? play.choice);
        return { value: tokenFor(email ?? play.choice) };
      },

      async clearToken(token) {
        for (const [email, held] of cached) if (held === token) cached.delete(email);
        return { value: null };
      },
    },
  };
  return play;
}
