<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}Sign in{% endblock %} · Councilbook</title>
    <link rel="stylesheet" href="/static/page.css">
    <link rel="icon" href="/static/logo.png">
  </head>
  <body>
    <main>
      <img src="/static/logo.png" alt="Councilbook" width="64" height="64">
      {% block content %}{% endblock %}
    </main>
  </body>
</html>
