import { ruleBehind, ruleMessages } from '@sle/core';
import { z } from 'zod';

/** Makes validation errors read as the app's English ones do. */
export function configureValidationMessages(): void {
  z.config({
    customError: (issue) => {
      const broken = ruleBehind(issue);
      return (
        broken && ruleMessages[broken.rule].replace(/{{\w+}}/, String(Object.values(broken.values ?? {})[0]))
      );
    },
  });
}
