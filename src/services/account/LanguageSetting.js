import { createStore } from 'zustand/vanilla';
import { writeSetting } from '../database/settingQueries.js';

/** The language chosen in Settings: `device`, `nl` or `fr`. It belongs to the phone. */
export default class LanguageSetting {
  #database;

  constructor(database, choice = 'device') {
    this.#database = database;
    this.state = createStore(() => ({ choice }));
  }

  async saveChoice(choice) {
    await this.#database.write((connection) => writeSetting(connection, 'language', choice));
    this.state.setState({ choice });
  }
}
