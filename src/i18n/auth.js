export const auth = {
  en: {
    tagline: 'Your counter and back office, anywhere',
    signIn: 'Sign in',
    newHere: 'New here?',
    createYourBusiness: 'Create your business',
    createBusiness: 'Create business',
    taxRateHint:
      'The rate included in most of your prices. Each item can have its own.',
    yourAccount: 'Your account',
    numberedStore: 'Store {{number}}',
    removeStore: 'Remove store {{number}}',
    addAnotherStore: 'Add another store',
    serverIntro: "Connect this phone to your shop's server",
    serverAddress: 'Server address',
    serverHint:
      'Ask whoever set up Kilotill for your shop. You only enter it once.',
    serverNotHttps: 'Enter a secure address that starts with https://.',
    serverNotFound:
      'No Kilotill server answered at that address. Check it and your connection.',
    connect: 'Connect',
    changeServer: 'Server: {{address}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this phone?',
    signOutMessage: "You'll need the password for {{email}} to sign in again.",
    signOutCartWarning: 'The unpaid cart of {{total}} will be cleared.',
  },
  es: {
    tagline: 'Tu mostrador y tu gestión, donde estés',
    signIn: 'Iniciar sesión',
    newHere: '¿Aún sin cuenta?',
    createYourBusiness: 'Crea tu negocio',
    createBusiness: 'Crear negocio',
    taxRateHint:
      'El que incluyen casi todos tus precios. Cada artículo puede tener el suyo.',
    yourAccount: 'Tu cuenta',
    numberedStore: 'Tienda {{number}}',
    removeStore: 'Quitar tienda {{number}}',
    addAnotherStore: 'Añadir otra tienda',
    serverIntro: 'Conecta este teléfono al servidor de tu negocio',
    serverAddress: 'Dirección del servidor',
    serverHint:
      'Pídesela a quien instaló Kilotill en tu negocio. Solo se introduce una vez.',
    serverNotHttps: 'Introduce una dirección segura que empiece por https://.',
    serverNotFound:
      'Ningún servidor de Kilotill responde en esa dirección. Revísala y comprueba tu conexión.',
    connect: 'Conectar',
    changeServer: 'Servidor: {{address}}',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión en este teléfono?',
    signOutMessage:
      'Necesitarás la contraseña de {{email}} para volver a entrar.',
    signOutCartWarning: 'Se vaciará la cesta sin cobrar de {{total}}.',
  },
};
