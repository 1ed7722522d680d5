<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Duly development</title>
    <style>
      body { margin: 0 auto; max-width: 720px; padding: 16px; background: #f4f6fb; color: #101631; font: 15px/22px system-ui, sans-serif; }
      nav { display: flex; gap: 16px; }
      a { color: #3445d4; font-weight: 600; }
      section { margin: 16px 0; padding: 16px; border: 1px solid #e0e4f0; border-radius: 16px; background: #fff; }
      h2 { margin-top: 0; font-size: 17px; }
      table { width: 100%; border-collapse: collapse; }
      th, td { padding: 8px; border-top: 1px solid #e0e4f0; text-align: left; }
      button, input, select { min-height: 44px; margin: 4px 0; padding: 0 16px; border: 1px solid #e0e4f0; border-radius: 12px; font: inherit; }
      button { border: 0; background: #3445d4; color: #fff; font-weight: 600; cursor: pointer; }
    </style>
  </head>
  <body>
    {% block navigation %}
    <nav><a href="/dev/mail">Sign-in codes</a><a href="/dev/monitoring">Register and pushes</a></nav>
    {% endblock %}
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
