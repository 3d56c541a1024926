import { expect } from '@playwright/test';
import { button, dialog, field } from '../../support/screen';

export const save = (page) => button(page, 'Save');
export const named = (label) => (page) => button(page, label);
export const types = (label, value) => (page) => field(page, label).fill(value);
export const dialogCloses = (page) => expect(dialog(page)).toBeHidden();
export const shows = (title) => (page) =>
  expect(page.getByRole('heading', { level: 1, name: title })).toBeVisible();
export const leaves = (title) => async (page) => {
  await dialogCloses(page);
  await expect(page.getByRole('heading', { level: 1, name: title, exact: true })).toBeHidden();
};

export const NEW_RECORD = 'Nobody else knows of a record before it is created';
