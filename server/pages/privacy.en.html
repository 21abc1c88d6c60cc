<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Privacy at Wordwren</title>
  </head>
  <body style="font: 1rem/1.5 system-ui; max-width: 38rem; margin: auto; padding: 1rem">
    <h1>Privacy at Wordwren</h1>

    <h2>Without an account</h2>
    <p>
      What you type or say is sent to our server to be translated or spoken. The server may cache
      recent results, with no link to you. Your history and settings stay on your device.
    </p>

    <h2>With an account</h2>
    <p>So that your devices stay in step, the server stores:</p>
    <ul>
      <li>
        your e-mail address and a hash of your password, or the id that Apple or Google gives you;
      </li>
      <li>your languages, level, goal, time zone and notification choices;</li>
      <li>your decks, cards, reviews and translation history;</li>
      <li>your tutor conversations, exercises, stories and pronunciation results;</li>
      <li>your XP, achievements and league places;</li>
      <li>each device’s push token, and the store’s receipt if you subscribe.</li>
    </ul>

    <h2>What we do not keep</h2>
    <p>
      Recordings and photos are discarded once they have been read. Our logs hold none of your text.
      To limit abuse, requests are counted against a hash of your network or e-mail address for
      about a day at most. The app has no analytics or tracking.
    </p>

    <h2>Who else sees it</h2>
    <ul>
      <li>Your league sees your weekly XP, under a name that we make up.</li>
      <li>
        Notifications travel through Apple or Google, and sign-in codes through our mail server.
      </li>
      <li>
        Text for the tutor, a translation or a voice may go to a model server that we use, without
        your name or address.
      </li>
    </ul>

    <h2>Deleting it</h2>
    <p>
      In the app, open Profile and choose Delete account. Everything listed above is erased from our
      database and from that device at once.
    </p>
  </body>
</html>
