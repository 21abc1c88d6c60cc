<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacidad en Wordwren</title>
  </head>
  <body style="font: 1rem/1.5 system-ui; max-width: 38rem; margin: auto; padding: 1rem">
    <h1>Privacidad en Wordwren</h1>

    <h2>Sin cuenta</h2>
    <p>
      Lo que escribes o dices se envía a nuestro servidor para traducirlo o leerlo en voz alta. El
      servidor puede guardar en caché resultados recientes, sin vincularlos a ti. Tu historial y tus
      ajustes se quedan en tu dispositivo.
    </p>

    <h2>Con cuenta</h2>
    <p>Para que tus dispositivos estén sincronizados, el servidor guarda:</p>
    <ul>
      <li>tu correo y un hash de tu contraseña, o el identificador que te da Apple o Google;</li>
      <li>tus idiomas, nivel, meta, zona horaria y preferencias de notificaciones;</li>
      <li>tus mazos, tarjetas, repasos e historial de traducciones;</li>
      <li>tus conversaciones con el tutor, ejercicios, historias y resultados de pronunciación;</li>
      <li>tus XP, logros y puestos en las ligas;</li>
      <li>
        el token de notificaciones de cada dispositivo y, si te suscribes, el recibo de la tienda.
      </li>
    </ul>

    <h2>Lo que no guardamos</h2>
    <p>
      Las grabaciones y las fotos se descartan en cuanto se han leído. Nuestros registros no
      contienen tus textos. Para evitar abusos, las solicitudes se cuentan con un hash de tu
      dirección de red o de correo durante un día aproximadamente, como mucho. La aplicación no
      tiene analítica ni rastreo.
    </p>

    <h2>Quién más lo ve</h2>
    <ul>
      <li>Tu liga ve tus XP de la semana, con un nombre que inventamos nosotros.</li>
      <li>
        Las notificaciones pasan por Apple o Google, y los códigos de acceso, por nuestro servidor
        de correo.
      </li>
      <li>
        El texto para el tutor, una traducción o una voz puede ir a un servidor de modelos que
        usemos, sin tu nombre ni tu dirección.
      </li>
    </ul>

    <h2>Cómo borrarlo</h2>
    <p>
      En la aplicación, abre Perfil y elige Eliminar cuenta. Todo lo anterior se borra al momento de
      nuestra base de datos y de ese dispositivo.
    </p>
  </body>
</html>
