import { expect, type Page } from '@playwright/test';
import { PARENT_QUESTIONS } from '../../src/data/parentQuestionnaire';
import { fillField, openTab, selectOption, tapButton } from './actions';

export async function sendQuestion(page: Page, text: string): Promise<void> {
  await fillField(page, 'Your question', text);
  await tapButton(page, 'Send');
  await expect(page.getByRole('textbox', { name: 'Your question' })).toHaveValue('');
}

export async function completeParentAssessment(page: Page, answers: number[]): Promise<void> {
  await openTab(page, 'Assessments');
  await tapButton(page, 'Start assessment');
  for (const [index, { text }] of PARENT_QUESTIONS.entries()) {
    await selectOption(
      page.getByRole('radiogroup', { name: text }),
      new RegExp(`^${answers[index]},`),
    );
  }
  await tapButton(page, 'See my results');
}
