import { expect } from '@playwright/test';
import { startWebServer } from './webServer.js';

const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'nl-BE',
  timezoneId: 'Europe/Brussels',
  hasTouch: true,
};

// Chromium logs the requests that tests fail on purpose, and react-native-web logs that it lacks
// the native animation driver that Paper asks for.
const BROWSER_ONLY_LOG = /^(Failed to load resource|Animated: `useNativeDriver`)/;

/** One browser context with the app in it, driven by what the user sees. */
export default class Phone {
  tapCount = 0;
  consoleProblems = [];
  #isOffline = false;

  static async open({ browser, apiApp, now, ...contextOptions }) {
    const phone = new Phone();
    phone.server = await startWebServer(apiApp);
    phone.context = await browser.newContext({ ...CONTEXT_OPTIONS, ...contextOptions });
    if (now) {
      await phone.context.clock.install({ time: now });
    }
    phone.page = await phone.context.newPage();
    phone.page.on('pageerror', (error) => phone.consoleProblems.push(error.stack));
    phone.page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !BROWSER_ONLY_LOG.test(message.text())) {
        phone.consoleProblems.push(message.text());
      }
    });
    await phone.page.goto(phone.server.url);
    return phone;
  }

  async close() {
    await this.context.close();
    this.server.close();
  }

  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  /** Screens lower in the stack stay in the DOM, so every query is limited to what is visible. */
  getText(text, options) {
    return this.page.getByText(text, options).filter({ visible: true });
  }

  getTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  getOrderCard(order) {
    return this.getTestId('order-card').filter({ hasText: order.customerName });
  }

  /** `target` is a locator, or the name of a control with `role`. The topmost match is tapped. */
  async tap(target, role) {
    const locator = target.click ? target : this.getControl(target, role).last();
    await locator.click();
    this.tapCount += 1;
  }

  async fillField(label, text) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async submitSignIn({ email, password }) {
    await this.page.locator('[autocomplete=username]').fill(email);
    await this.page.locator('[autocomplete=current-password]').fill(password);
    await this.tap(/^(Aanmelden|Se connecter)$/);
  }

  async signIn(user) {
    await this.submitSignIn(user);
    await expect(this.page.getByRole('tablist')).toBeVisible();
    await expect(this.getText(/Planning laden|Chargement/)).toBeHidden();
  }

  async openOrder(order) {
    await this.tap(this.getOrderCard(order));
    await expect(this.getControl(order.customerName, 'heading')).toBeVisible();
  }

  async openTimeLog(order) {
    await this.openOrder(order);
    await this.tap(/^Tijdregistratie/);
  }

  /** Starts or switches the timer of the open order, and waits until the screen shows it. */
  async startTimer(typeLabel) {
    await this.tap(typeLabel);
    await expect(this.getText(`${typeLabel} sinds`)).toBeVisible();
  }

  async stopTimer() {
    await this.tap('Stop');
    await expect(this.page.getByRole('timer')).toBeHidden();
  }

  /** Opens the picker behind the control whose name starts with `label`, and picks `value`. */
  async pickValue(label, value) {
    await this.tap(new RegExp(`^${label}(?! om)`));
    await this.dialog.locator('input').fill(value);
    await this.tap('OK');
  }

  async recordPayment(amount, methodLabel = 'Contant') {
    await this.tap(/^Betaling/);
    await this.fillField('Bedrag', amount);
    await this.tap(methodLabel, 'radio');
    await this.tap(/opslaan$/);
    await expect(this.getControl('Bedrag', 'textbox')).toBeHidden();
  }

  /** Finishes the open order with the button `sendLabel`, and waits for the Schedule. */
  async finishOrder(sendLabel = 'Naar kantoor sturen') {
    await this.tap('Afwerken');
    await this.tap(sendLabel);
    await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  async refreshSchedule() {
    const button = this.getControl(/^(Vernieuwen|Actualiser)$/);
    await this.tap(button);
    await expect(button).toHaveAttribute('aria-busy', 'false');
  }

  async expectTotals(expectedTotals) {
    for (const [type, total] of Object.entries(expectedTotals)) {
      await expect(this.getTestId(`total-${type}`).getByText(total, { exact: true })).toBeVisible();
    }
  }

  async expectSynced() {
    await expect(this.getText(/Wacht op synchronisatie|te versturen|Offline/)).toHaveCount(0);
  }

  /** Airplane mode. */
  async setOffline(isOffline) {
    this.#isOffline = isOffline;
    this.server.interceptApi(isOffline ? (request) => request.socket.destroy() : null);
    await this.context.setOffline(isOffline);
  }

  /** Kills and reopens the app. Offline its files still load, as they do on a phone. */
  async restart() {
    await this.context.setOffline(false);
    await this.page.reload();
    await expect(this.page.getByRole('heading').first()).toBeVisible();
    await this.context.setOffline(this.#isOffline);
  }
}
