{% extends "page.html" %}
{% block title %}Outbox{% endblock %}
{% block content %}
<h1>Development outbox</h1>
{% for mail in messages[:50] %}
<h2>{{ mail.recipient }}</h2>
<pre><strong>{{ mail.subject }}</strong>
{{ mail.body }}</pre>
{% else %}
<p>No mail has been sent.</p>
{% endfor %}
{% endblock %}
