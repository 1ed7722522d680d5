{% extends "dev/base.html" %}
{% block title %}Sign-in codes{% endblock %}
{% block content %}
<section>
  <h2>Sign-in codes</h2>
  <p>Sign in as founder@example.com, agent@example.com or any other address, then <a href="/dev/mail">reload this page</a>.</p>
  {% if messages %}
  <table>
    <tr><th>To</th><th>Code</th><th>Received</th></tr>
    {% for message in messages %}
    <tr><td>{{ message.to }}</td><td><strong>{{ message.code }}</strong></td><td>{{ message.received_at|date:"j M H:i:s" }}</td></tr>
    {% endfor %}
  </table>
  {% else %}
  <p>No codes yet.</p>
  {% endif %}
</section>
{% endblock %}
