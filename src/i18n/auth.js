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
    localNetworkDenied:
      "No Kilotill server answered at that address. If it is on this network, allow Nearby devices for Kilotill in your phone's settings.",
    connect: 'Connect',
    changeServer: 'Server: {{address}}',
    signOut: 'Sign out',
    signOutTitle: 'Sign out of this phone?',
    signOutMessage: "You'll need the password for {{email}} to sign in again.",
    signOutCartWarning: 'The unpaid cart of {{total}} will be cleared.',
    methods: {
      email: 'E-mail',
      invite: 'Invite code',
    },
    inviteCode: 'Invite code',
    choosePassword: 'Choose a password',
    joinTeam: 'Join the team',
    forgotPassword: 'Forgot your password?',
    resetPassword: 'Reset your password',
    resetHelp:
      "Ask an owner for a reset code. If you're an owner, you can use the recovery code that you saved.",
    resetOrRecoveryCode: 'Reset or recovery code',
    saveAndSignIn: 'Save and sign in',
    createRecoveryCode: 'Create recovery code',
    hasRecoveryCode: 'You have a recovery code. A new one replaces it.',
    noRecoveryCode: "You don't have a recovery code yet.",
    recoveryHelp:
      "Kilotill sends no e-mail. If you forget your password, you'll need this code or another owner to get back in.",
    recoveryValidity: "Works once and doesn't expire",
    saveCodeHelp:
      "This code won't be shown again. Keep it somewhere safe, away from this phone: anyone who has it can change your password.",
    saveCopy: 'Save a copy',
    codeSaved: "I've saved it",
    recoveryMessage: 'Kilotill recovery code for {{email}}: {{code}}',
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
    localNetworkDenied:
      'Ningún servidor de Kilotill responde en esa dirección. Si está en esta red, permite Dispositivos cercanos para Kilotill en los ajustes del teléfono.',
    connect: 'Conectar',
    changeServer: 'Servidor: {{address}}',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión en este teléfono?',
    signOutMessage:
      'Necesitarás la contraseña de {{email}} para volver a entrar.',
    signOutCartWarning: 'Se vaciará la cesta sin cobrar de {{total}}.',
    methods: {
      email: 'Correo',
      invite: 'Invitación',
    },
    inviteCode: 'Código de invitación',
    choosePassword: 'Elige una contraseña',
    joinTeam: 'Unirme al equipo',
    forgotPassword: '¿Has olvidado tu contraseña?',
    resetPassword: 'Restablecer contraseña',
    resetHelp:
      'Pide un código de restablecimiento a un propietario. Si lo eres tú, usa el código de recuperación que guardaste.',
    resetOrRecoveryCode: 'Código',
    saveAndSignIn: 'Guardar e iniciar sesión',
    createRecoveryCode: 'Crear código de recuperación',
    hasRecoveryCode: 'Ya tienes un código. Si creas otro, dejará de valer.',
    noRecoveryCode: 'Aún no tienes código de recuperación.',
    recoveryHelp:
      'Kilotill no envía correos. Si olvidas tu contraseña, necesitarás este código o a otro propietario para volver a entrar.',
    recoveryValidity: 'Sirve una vez y no caduca',
    saveCodeHelp:
      'Este código no se volverá a mostrar. Guárdalo en un lugar seguro, fuera de este teléfono: quien lo tenga puede cambiar tu contraseña.',
    saveCopy: 'Guardar una copia',
    codeSaved: 'Ya lo he guardado',
    recoveryMessage:
      'Código de recuperación de Kilotill para {{email}}: {{code}}',
  },
};
