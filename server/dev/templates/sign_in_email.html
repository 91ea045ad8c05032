{% extends "base/sign_in_email.html" %}
{% block content %}
{{ super() }}
<a href="/dev/outbox" target="_blank">Open the development outbox</a>
<h2>Test logins</h2>
<form method="post" action="/dev/sign-in?{{ query }}">
  {% for login in test_logins %}
  <button class="secondary" name="email" value="{{ login.email }}">{{ login.label }}</button>
  {% endfor %}
</form>
{% endblock %}
