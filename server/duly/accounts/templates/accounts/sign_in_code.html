<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Your Duly sign-in code</title>
  </head>
  <body style="margin: 0; background: #f4f6fb;">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #f4f6fb;">
      <tr>
        <td align="center" style="padding: 32px 16px;">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; color: #49536e; font: 15px/22px Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;">
            <tr>
              <td style="padding: 20px 32px; border-radius: 16px 16px 0 0; background: #3445d4; color: #ffffff; font-size: 23px; font-weight: 700;">Duly</td>
            </tr>
            <tr>
              <td style="padding: 32px; border-radius: 0 0 16px 16px; background: #ffffff;">
                <h1 style="margin: 0 0 8px; color: #101631; font-size: 23px; line-height: 29px;">Your sign-in code</h1>
                <p style="margin: 0;">Enter it in the app within {{ lifetime_minutes }} minutes. It works once, and replaces any code we sent before.</p>
                <p style="margin: 24px 0; padding: 20px 0; border-radius: 12px; background: #e7eafd; color: #1a2078; font-size: 34px; font-weight: 700; letter-spacing: 8px; line-height: 40px; text-align: center;">{{ code }}</p>
                <p style="margin: 0; font-size: 13px; line-height: 18px;">Never share this code: nobody from Duly will ask for it. If you didn't request it, you can ignore this email.</p>
              </td>
            </tr>
            <tr>
              <td align="center" style="padding: 16px; color: #626c87; font-size: 13px;">Check, follow and form UK companies.</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
