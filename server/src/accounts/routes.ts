import {
  deleteAccountContract,
  logoutContract,
  privacyPageContract,
  signInMethodsContract,
} from '@wordwren/core';

import type { Dependencies } from '../dependencies';
import { route, type Route } from '../http/route';
import { codeRoutes } from './code-routes';
import { passwordRoutes } from './password-routes';
import { platformRoutes } from './platform-routes';
import { privacyPage } from './privacy-page';
import { endSignIn } from './sign-ins';
import { deleteUser } from './users';

export function accountRoutes(dependencies: Dependencies): Route[] {
  const { db, mailer, identities } = dependencies;
  return [
    route(signInMethodsContract, () => ({
      emailCode: mailer !== null,
      providers: identities.providers,
    })),
    ...passwordRoutes(dependencies),
    ...codeRoutes(dependencies),
    ...platformRoutes(dependencies),
    route(logoutContract, async ({ signInId }) => {
      await endSignIn(db, signInId);
      return {};
    }),
    route(deleteAccountContract, async ({ user }) => {
      await deleteUser(db, user.id);
      return {};
    }),
    route(privacyPageContract, ({ input }) => privacyPage(input.lang)),
  ];
}
