/** Stands in for the phone's secure storage. Not secure. */
const browserSecureStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  deleteItem: async (key) => localStorage.removeItem(key),
};

export default browserSecureStore;
