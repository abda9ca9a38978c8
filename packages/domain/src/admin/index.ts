// What only the website and the server need. It stays out of the phone's bundle.
export {};
