<!doctype html>
{# Tables and inline styles, because mail clients drop style sheets and flexbox. #}
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ heading }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f4f8fc">
    <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
      style="max-width: 440px; background: #ffffff; border: 1px solid #dce8f4; border-radius: 24px;
        color: #161c22; font: 16px/1.5 Inter, -apple-system, Roboto, Arial, sans-serif">
      <tr>
        <td style="padding: 20px 24px; border-radius: 23px 23px 0 0; background: #0d5fa8;
          background-image: linear-gradient(135deg, #0a72c8, #0b2f52);
          color: #ffffff; font-size: 22px; font-weight: 800">Clearfathom</td>
      </tr>
      <tr>
        <td style="padding: 24px">
          <h1 style="margin: 0; font-size: 20px">{{ heading }}</h1>
          <p style="padding: 14px; border-radius: 16px; background: #e8f4ff; color: #0d5fa8;
            font-size: 34px; font-weight: 800; letter-spacing: 6px; text-align: center">{{ code }}</p>
          <p>{{ instruction }}</p>
          <p style="margin: 0; color: #4d5d6b; font-size: 13px">{{ footer }}</p>
        </td>
      </tr>
    </table>
  </body>
</html>
