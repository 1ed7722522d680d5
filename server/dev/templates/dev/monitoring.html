{% extends "dev/base.html" %}
{% block title %}Register and pushes{% endblock %}
{% block content %}
{% if notice %}<section role="status"><strong>{{ notice }}</strong></section>{% endif %}
<section>
  <h2>Change the fake register</h2>
  <p>Sign in to the app as founder@example.com, change a followed company here, and open the Alerts tab.</p>
  <form method="post" action="/dev/monitoring">
    <label>Followed company
      <select name="company_number" required style="max-width: 100%">
        {% for company in companies %}
        <option value="{{ company.number }}"{% if company.number == selected_number %} selected{% endif %}>{{ company.display_name|truncatechars:50 }} ({{ company.number }})</option>
        {% endfor %}
      </select>
    </label>
    <p>
      <label>Name <input name="name" value="HOLT, Maya"></label>
      <button name="change" value="officer">Add an officer</button>
      <button name="change" value="resignation">Resign the first officer</button>
    </p>
    <p><button name="change" value="filing">Add a filing</button></p>
    <p>
      <label>Status
        <select name="status">
          {% for key, label in statuses.items %}<option value="{{ key }}">{{ label }}</option>{% endfor %}
        </select>
      </label>
      <button name="change" value="status">Change the status</button>
    </p>
    <label><input type="checkbox" name="publish" checked style="min-height: 0"> Announce it on the stream. Otherwise only the job finds it.</label>
  </form>
</section>
<section>
  <h2>Monitoring job</h2>
  <form method="post" action="/dev/monitoring">
    <p>It runs by itself every 15 minutes.</p>
    <button name="run">Run the job now</button>
  </form>
</section>
<section>
  <h2>Pushes sent</h2>
  {% if pushes %}
  <table>
    <tr><th>Sent</th><th>Title</th><th>Body</th></tr>
    {% for push in pushes %}
    <tr><td>{{ push.sent_at|date:"j M H:i:s" }}</td><td>{{ push.title }}</td><td>{{ push.body }}</td></tr>
    {% endfor %}
  </table>
  {% else %}
  <p>None yet. A push needs a signed-in device that allows notifications.</p>
  {% endif %}
  <p><a href="/dev/monitoring">Reload</a></p>
</section>
{% endblock %}
