import { expect, type Page } from '@playwright/test';
import { reviewScreen } from './review';

type Name = string | RegExp;

/** The app on one phone. Controls are found by role, which skips covered screens. */
export class App {
  constructor(readonly page: Page) {}

  role = (role: Parameters<Page['getByRole']>[0], name: Name) =>
    this.page.getByRole(role, { name, exact: true });

  /** The last one, since a sheet or dialog comes after the screen that it covers. */
  button = (name: Name) => this.role('button', name).last();
  heading = (name: Name) => this.role('heading', name);
  field = (name: Name) => this.role('textbox', name);
  text = (text: Name) =>
    this.page.getByText(text, { exact: true }).filter({ visible: true });

  tap = (name: Name) => this.button(name).click();
  openTab = (name: string) => this.page.getByRole('tab', { name }).click();

  recipeRow = (title: string) =>
    this.page
      .getByRole('button')
      .filter({ has: this.page.getByText(title, { exact: true }) });

  async openRecipe(title: string) {
    await this.recipeRow(title).click();
    await expect(this.heading(title)).toBeVisible();
  }

  async signIn({ email, password }: { email: string; password: string }) {
    if (this.page.url() === 'about:blank') await this.page.goto('/');
    await this.field('E-mail address').fill(email);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
    await expect(this.heading('Recipes')).toBeVisible();
  }

  async signOut() {
    await this.openTab('Profile');
    await this.tap('Sign out');
    await expect(this.button('Sign in')).toBeVisible();
  }

  review = (name: string) => reviewScreen(this.page, name);
}
