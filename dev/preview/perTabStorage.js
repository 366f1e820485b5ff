// AsyncStorage uses localStorage in a browser. With sessionStorage in its place, each tab acts as a separate phone.
Object.defineProperty(window, 'localStorage', { value: window.sessionStorage });
