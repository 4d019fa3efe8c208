import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;

export const getExactButton = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** Returns the title-block cell, or other labelled group, with this exact label. */
export const getCell = (scope: Scope, name: string) =>
  scope.getByRole('group', { name, exact: true });
